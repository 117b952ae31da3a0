/** What holds for this run of the app only. */
export interface StatusState {
  /** What the first screen needs has been read from storage. */
  ready: boolean;
  online: boolean;
  /** Who is signed in. */
  userId: string | null;
  /** The server ended the sign-in, not the paddler. */
  signInExpired: boolean;
  storageFailing: boolean;
  /** Something in storage could not be read, and was left out. */
  foundDamage: boolean;
  /** The slots of the sessions that were last attached to the account. */
  attaching: ReadonlySet<string>;
}

export const initialStatus: StatusState = {
  ready: false,
  online: false,
  userId: null,
  signInExpired: false,
  storageFailing: false,
  foundDamage: false,
  attaching: new Set(),
};
