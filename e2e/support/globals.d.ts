/** What dev/mobile/DevApp.tsx puts in the page. */
declare const sottoDev: {
  services: Record<string, Record<string, (...args: unknown[]) => unknown>>;
  relaunch(): void;
  loadSampleDiary(services: unknown): Promise<void>;
};
