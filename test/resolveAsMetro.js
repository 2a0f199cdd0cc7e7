const resolve = require('react-native-reanimated/jest/resolver');

const HOLDS_WORKLETS =
  /^(@gorhom\/bottom-sheet|react-native-(draggable-flatlist|gesture-handler))/;

function withPhoneEntry(manifest) {
  return {...manifest, main: manifest['react-native']};
}

/** Phones run these libraries' sources. In their CommonJS builds, worklets don't compile properly. */
module.exports = (request, options) =>
  resolve(
    request,
    HOLDS_WORKLETS.test(request)
      ? {...options, packageFilter: withPhoneEntry}
      : options,
  );
