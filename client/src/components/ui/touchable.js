import { Pressable } from 'react-native';

/** The base of every tappable element: it has a role and shows that it is pressed. */
export function Touchable({ className = '', role = 'button', ...props }) {
  return <Pressable role={role} className={`active:opacity-70 ${className}`} {...props} />;
}
