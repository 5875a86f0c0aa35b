module.exports = {
  // React Native's own preset cannot compile zod 4.
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
};
