/** A phone's camera has a decoder of its own. */
export async function prepareBarcodeDecoder() {}
