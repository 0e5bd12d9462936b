export type Environment = Record<string, string | undefined>;
export type Variant = 'development' | 'production';

/** Production unless told otherwise, so that no build gets stand-ins by leaving something out. */
export function readVariant(environment: Environment): Variant {
  const variant = environment.APP_VARIANT?.trim().toLowerCase() || 'production';
  if (variant === 'development' || variant === 'production') return variant;
  throw new Error(`APP_VARIANT must be "development" or "production", not "${variant}".`);
}
