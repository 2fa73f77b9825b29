import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';

import type { DevicePlatform } from '../../platform/types';
import { endSession, startAccountUpdate } from '../../store/sessionStore';
import { showErrorToast } from '../../store/toastStore';
import { ApiClient } from '../api/ApiClient';
import type { ApiError } from '../api/ApiError';
import { CappedStorage } from '../cache/CappedStorage';
import { createPersistedQueryClient } from '../cache/queryClient';
import { recheckConnectivity } from '../connectivity';
import { AccountFiles } from '../downloads/AccountFiles';
import { DownloadManager } from '../downloads/DownloadManager';
import { MediaCache } from '../downloads/MediaCache';
import { createOrderedStorage } from '../orderedStorage';
import { createSocket, openSocket } from '../socket';
import { DraftStore } from '../sync/DraftStore';
import { type SyncEntry, SyncQueue } from '../sync/SyncQueue';
import { OperationBackup } from '../whiteboard/OperationBackup';

/** Midnight is a multiple of it in every time zone, so each day's first use is recorded. */
const RENEWAL_PERIOD_MS = 15 * 60_000;

function getRenewalPeriodIndex(): number {
  return Math.floor(Date.now() / RENEWAL_PERIOD_MS);
}

interface SessionIdentity {
  token: string;
  accountId: string;
  membershipId: string | undefined;
}

/**
 * Everything that holds one user's token or data. Each sign-in and each switch of membership
 * gets a new instance, so that nothing of one user is shown to, or sent as, the next.
 */
export class SessionServices {
  readonly api: ApiClient;
  readonly queryClient: QueryClient;
  readonly syncQueue: SyncQueue;
  readonly drafts: DraftStore;
  readonly operationBackup: OperationBackup;
  readonly socket: Socket;
  readonly downloads: DownloadManager;
  readonly mediaCache: MediaCache;
  private readonly cacheStorage: CappedStorage;
  private readonly files: AccountFiles;
  private isSignedOut = false;
  /** The period of the last renewal, or null if that renewal failed. */
  private renewalPeriodIndex: number | null = null;

  constructor(
    private readonly platform: DevicePlatform,
    private readonly identity: SessionIdentity,
  ) {
    const { token, accountId, membershipId } = identity;
    this.api = this.createApiClient(membershipId);
    this.cacheStorage = new CappedStorage(
      createOrderedStorage(`cache-${accountId}`),
    );
    this.queryClient = createPersistedQueryClient(
      this.cacheStorage,
      membershipId,
    );
    this.syncQueue = new SyncQueue(
      createOrderedStorage(`sync-${accountId}`),
      entry => this.sendSyncEntry(entry),
    );
    this.drafts = new DraftStore(
      createOrderedStorage(`drafts-${membershipId}`),
      showErrorToast,
    );
    this.operationBackup = new OperationBackup(
      createOrderedStorage(`operations-${membershipId}`),
      showErrorToast,
    );
    this.files = new AccountFiles(platform.storage, accountId);
    this.downloads = new DownloadManager(
      this.files,
      createOrderedStorage(`downloads-${accountId}`),
    );
    this.mediaCache = new MediaCache(this.files);
    this.socket = createSocket(platform.config.serverUrl, {
      token,
      membershipId,
    });
    this.socket.on('disconnect', recheckConnectivity);
  }

  /** Starts the background work, and returns the function that stops it. */
  start(): () => void {
    void this.renewSession();
    const stopFunctions = [
      this.syncQueue.start(),
      this.operationBackup.start(),
      focusManager.subscribe(isFocused => {
        if (isFocused && this.isRenewalDue()) {
          void this.renewSession();
        }
      }),
      onlineManager.subscribe(isOnline => {
        if (isOnline && this.renewalPeriodIndex === null) {
          void this.renewSession();
        }
      }),
      () => this.queryClient.clear(),
      () => this.downloads.cancelAllDownloads(),
    ];
    if (this.identity.membershipId) {
      stopFunctions.push(
        openSocket(this.socket, () => void this.renewSession()),
      );
    }
    return () => stopFunctions.forEach(stop => stop());
  }

  /** Postpones the token's expiry and reloads the account. On failure the stored account stays. */
  async renewSession(): Promise<void> {
    this.renewalPeriodIndex = getRenewalPeriodIndex();
    const applyUpdate = startAccountUpdate();
    const account = await this.api.post('/auth/renew').catch(() => null);
    if (account) {
      applyUpdate(account);
    } else {
      this.renewalPeriodIndex = null;
    }
  }

  /** Works offline. Unsent work stays on the device for this user's next sign-in. */
  async signOut(): Promise<void> {
    this.isSignedOut = true;
    try {
      await Promise.all([
        this.cacheStorage.destroy(),
        this.downloads.destroy(),
        this.files.destroy(),
      ]);
    } finally {
      endSession(this.identity.token);
    }
  }

  /** A user without a membership is waiting for one, and has no socket that would announce it. */
  private isRenewalDue(): boolean {
    return (
      !this.identity.membershipId ||
      this.renewalPeriodIndex !== getRenewalPeriodIndex()
    );
  }

  private createApiClient(membershipId: string | undefined): ApiClient {
    return new ApiClient(
      this.platform,
      { token: this.identity.token, membershipId },
      error => this.handleApiError(error),
    );
  }

  /** The one handler for errors that concern the session rather than a single request. */
  private handleApiError(error: ApiError): void {
    if (this.isSignedOut) {
      return;
    }
    if (error.code === 'unauthenticated') {
      showErrorToast(error);
      void this.signOut();
    } else if (error.code === 'membership_required') {
      void this.renewSession();
    } else if (error.code === 'network_error' && onlineManager.isOnline()) {
      recheckConnectivity();
    }
  }

  private async sendSyncEntry({
    membershipId,
    request,
    staleQueryKeys,
  }: SyncEntry): Promise<void> {
    await this.createApiClient(membershipId).sendRequest(request);
    for (const queryKey of staleQueryKeys) {
      void this.queryClient.invalidateQueries({ queryKey });
    }
  }
}
