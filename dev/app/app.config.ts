import productConfig from '@pergola/tablet/app.json';

export default { ...productConfig.expo, name: 'Pergola Dev' };
