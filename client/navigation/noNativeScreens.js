// Stands in for react-native-screens on the web, where it would give covered screens no height. A list without a
// height mounts every row. React Navigation uses plain views when the library is absent.
module.exports = null;
