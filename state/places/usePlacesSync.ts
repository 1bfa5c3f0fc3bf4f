export function usePlacesSync(): void {}
