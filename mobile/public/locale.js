// A browser builds its tables of dates and money at their first use, and shares them between threads.
// This has a worker build them while the page loads the app.
if (self.document) {
  new Worker(self.document.currentScript.src);
} else {
  new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', timeZoneName: 'longOffset' }).format();
  new Intl.DateTimeFormat('en-US', { timeZone: 'Europe/London', timeZoneName: 'longOffset' }).format();
  new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' }).format(0);
  self.close();
}
