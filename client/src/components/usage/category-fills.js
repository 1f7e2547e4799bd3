export const CATEGORY_FILLS = {
  messages: 'bg-chart-messages',
  media: 'bg-chart-media',
  calls: 'bg-chart-calls',
};
