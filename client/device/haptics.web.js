export const feelSuccess = () => navigator.vibrate?.(15);
export const feelSelection = () => navigator.vibrate?.(5);
