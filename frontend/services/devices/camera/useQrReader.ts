/** Whether codes can be read yet. Phones have their decoder built in. */
export const useQrReader = (wanted: boolean): boolean => wanted;
