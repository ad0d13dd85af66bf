export const hapticSuccess = () => navigator.vibrate?.(15);
export const hapticSelection = () => navigator.vibrate?.(5);
