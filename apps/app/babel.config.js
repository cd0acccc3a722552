// MapLibre starts its worker from the text of its own functions. Lowered for old web views, as Expo does to a
// DOM component, those call helpers that the worker does not have. It needs a recent web view anyway.
const isMapLibre = (file = '') => /maplibre-gl[\\/]dist[\\/]/.test(file);

module.exports = (api) => {
  const isForWebView = api.caller((caller) => Boolean(caller?.isDomComponent));
  return {
    overrides: [{ exclude: (file) => isForWebView && isMapLibre(file), presets: ['babel-preset-expo'] }],
  };
};
