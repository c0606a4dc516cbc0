/** Android's status-bar icon, a drawable that `npm run icons` makes, and its tint. */
export const NOTIFICATION_ICON = 'ic_notification';
export const NOTIFICATION_COLOUR = '#2E7D32';
