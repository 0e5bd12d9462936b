import Constants from 'expo-constants';

export const nativeApplicationVersion = Constants.expoConfig?.version ?? null;
export const nativeBuildVersion = 'preview';
