const DOUBLE_TAP_MS = 300;
// A fingertip's wobble between two taps, in points.
const SAME_SPOT = 20;

let last = null;

/**
 * Notes a press, and tells whether it is the second half of a double tap that has met something new under the finger.
 * `control` tells controls apart; the same one may be tapped again at once, as a chip or a stepper is.
 */
export const isStrayTap = (event, control) => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no spot.
  if (!x && !y) return false;
  const isRepeat =
    last !== null &&
    Math.abs(event.timeStamp - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (isRepeat && control !== last.control) return true;
  last = { x, y, time: event.timeStamp, control };
  return false;
};

/** How far down the window the last tap was. */
export const lastTapY = () => last?.y;
