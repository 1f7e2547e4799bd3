import { createContext } from 'react';

/** Holds `runAction(name, message)`. Without a provider, a message has no actions. */
export const MessageActionContext = createContext(null);
