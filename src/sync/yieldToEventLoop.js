/** Lets rendering and touch handling run between the chunks of a long task. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
