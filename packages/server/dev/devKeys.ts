// Keys for development only. The simulated wearable imports this file too, so
// it has no dependencies.
export const DEV_WEARABLE_SECRET = 'noonward-dev-factory-key';

/** The Ed25519 key pair that signs the sample firmware: raw 32-byte keys in hex. */
export const DEV_FIRMWARE_PRIVATE_KEY_HEX =
  'd358ba367e6f2684e7da7141e1a3706c17ac0fd1e7462a3ec06ac05e5737aa07';
export const DEV_FIRMWARE_PUBLIC_KEY_HEX =
  'd030bef99a63597580ef2fa0acf049108b87d6fcb843b8bb17aecb85645ed6e9';
