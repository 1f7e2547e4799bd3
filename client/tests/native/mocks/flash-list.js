// A viewport that is tall enough for every row to render.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurer(10_000),
    measureFirstChildLayout: createMeasurer(10_000),
    measureItemLayout: createMeasurer(100),
  };
});
