// Preloaded into a server process. Adds CLOCK_OFFSET_MS to its system time.
const getSystemTime = Date.now;
const offsetMs = Number(process.env.CLOCK_OFFSET_MS);
Date.now = () => getSystemTime() + offsetMs;
