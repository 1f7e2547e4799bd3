import { Platform } from 'react-native';

/** The class that gives each corner of a bubble the radius of its tail. */
export const TAIL_CORNERS = {
  topStart: 'rounded-ss-tail',
  bottomEnd: 'rounded-ee-tail',
  ...Platform.select({
    // Android confuses the start-end and end-start radii, but mirrors left and right by itself.
    android: { topEnd: 'rounded-tr-tail', bottomStart: 'rounded-bl-tail' },
    default: { topEnd: 'rounded-se-tail', bottomStart: 'rounded-es-tail' },
  }),
};
