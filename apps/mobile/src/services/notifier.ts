/** Local notices. Scheduling an id again replaces its notice. */
export interface Notifier {
  /** Asks the system, and says whether notices may be shown. */
  requestPermission(): Promise<boolean>;
  schedule(id: string, at: Date, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}
