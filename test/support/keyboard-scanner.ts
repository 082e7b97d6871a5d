/**
 * Types `text` and Enter into the page. Each key event carries its own timestamp, `keyIntervalMs`
 * after the one before, so that the app sees the same rhythm however busy the machine is.
 */
export async function typeKeySequence(page, text, keyIntervalMs = 10) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  for (const [index, key] of [...text, 'Enter'].entries()) {
    const event = { key, timestamp: (startTime + index * keyIntervalMs) / 1000 };
    await session.send('Input.dispatchKeyEvent', {
      ...event,
      type: 'keyDown',
      text: key === 'Enter' ? '\r' : key,
    });
    await session.send('Input.dispatchKeyEvent', { ...event, type: 'keyUp' });
  }
  await session.detach();
}
