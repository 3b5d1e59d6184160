export const openRecording = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const removeRecording = (uri: string): void => URL.revokeObjectURL(uri);
