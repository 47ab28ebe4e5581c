// Metro resolves the .android or .ios file. Both export this signature.
export { useQrCodeOutput } from './useQrCodeOutput.ios';
