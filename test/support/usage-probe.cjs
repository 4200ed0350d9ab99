// Preloaded into a measured process. It answers its parent with its CPU time or its memory.
process.on('message', (request) => {
  if (request === 'memory') {
    globalThis.gc();
    process.send({ ...process.memoryUsage(), peakRss: process.resourceUsage().maxRSS * 1024 });
  } else {
    process.send(process.cpuUsage());
  }
});
