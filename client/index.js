import 'react-native-get-random-values';

import { createNativeAdapters } from './src/adapters';
import { validateApiUrl } from './src/api/api-url';
import { registerApp } from './src/register-app';

registerApp(() => createNativeAdapters(validateApiUrl(process.env.EXPO_PUBLIC_API_URL)));
