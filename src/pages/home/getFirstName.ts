export const getFirstName = (name: string): string => name.replace(/\s.*/, '');
