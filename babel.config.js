module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Drizzle's generated migration index imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
