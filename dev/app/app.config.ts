import appJson from '@pergola/tablet/app.json';

// The product's asset paths are relative to its own directory.
const productConfig: typeof appJson.expo = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./assets/', '"../../apps/tablet/assets/'),
);

/** Its own identifiers let the development build be installed beside the product. */
export default {
  ...productConfig,
  name: 'Pergola Dev',
  ios: { ...productConfig.ios, bundleIdentifier: `${productConfig.ios.bundleIdentifier}.dev` },
  android: { ...productConfig.android, package: `${productConfig.android.package}.dev` },
};
