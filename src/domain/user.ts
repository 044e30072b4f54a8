export interface User {
  id: string;
  /** `null` for the guest. */
  email: string | null;
  /** Epoch milliseconds. */
  createdAt: number;
  isGuest: boolean;
}
