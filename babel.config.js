module.exports = api => {
  const address = api.cache.using(() => process.env.MASMA_BACKEND_URL?.trim());
  if (
    api.env('production') &&
    address &&
    !/^https:\/\/[^\s/?#][^\s?#]*$/i.test(address)
  ) {
    throw new Error(
      `In a release, MASMA_BACKEND_URL must be like https://example.org, not "${address}"`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['MASMA_BACKEND_URL']},
      ],
      // For zod.
      '@babel/plugin-transform-export-namespace-from',
      // This one must come last.
      'react-native-worklets/plugin',
    ],
  };
};
