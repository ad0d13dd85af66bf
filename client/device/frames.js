/** Runs the task once the next frame has been drawn. Returns the function that cancels it. */
export const afterNextFrame = (task) => {
  let timer;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(task);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};
