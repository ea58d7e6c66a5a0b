module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', '/src/networking/generated/'],
};
