import type { Change, PullResponse, PushResponse } from '@books/ledger';
import type { ApiClient } from '../api/api-client.ts';
import { createNetworkError } from '../api/transport.ts';
import type { ApiRequest } from '../api/transport.ts';
import { CLOCK_TOLERANCE_MS, measureInterval } from '../clock/readings.ts';
import type { ClockReading } from '../clock/readings.ts';
import type { Replica } from '../replica.ts';

type RequestOptions = Pick<ApiRequest, 'signal' | 'timeoutMs'>;

export interface PullQuery {
  since: string;
  wait: number;
  limit: number;
  skipApplied: boolean;
}

/** The sync routes of one shop. It corrects the replica's clock by their responses. */
export class ShopApi {
  private readonly replica: Replica;
  private readonly client: ApiClient;
  private readonly shopPath: string;

  constructor(replica: Replica, client: ApiClient) {
    this.replica = replica;
    this.client = client;
    this.shopPath = `/shops/${replica.author.shopId}`;
  }

  pushChanges(changes: Change[], options: RequestOptions): Promise<PushResponse> {
    return this.client.sendRequest({
      path: `${this.shopPath}/changes`,
      body: { changes },
      ...options,
    });
  }

  async pullChanges(query: PullQuery, options: RequestOptions): Promise<PullResponse> {
    const parameters = Object.entries(query).map(
      ([name, value]) => `${name}=${encodeURIComponent(value)}`,
    );
    const path = `${this.shopPath}/changes?${parameters.join('&')}`;
    const sentAt = this.replica.readClock();
    const page = await this.client.sendRequest<PullResponse>({ path, ...options });
    if (this.isRecent(sentAt)) await this.correctClock(page.serverTime);
    else await this.verifyClock(options.signal);
    return page;
  }

  /** Asks the time with an empty push, which a removed member may send too. */
  async verifyClock(signal: AbortSignal | undefined): Promise<void> {
    const sentAt = this.replica.readClock();
    const { serverTime } = await this.pushChanges([], { signal });
    if (!this.isRecent(sentAt))
      throw createNetworkError(`serverTime=${serverTime} arrived too late`);
    await this.correctClock(serverTime);
  }

  async allocateTillNumber(signal: AbortSignal | undefined): Promise<number> {
    const request = { path: `${this.shopPath}/tills`, body: {}, signal };
    return (await this.client.sendRequest<{ tillNumber: number }>(request)).tillNumber;
  }

  async reserveTillNumber(tillNumber: number, signal: AbortSignal | undefined): Promise<void> {
    await this.client.sendRequest({
      path: `${this.shopPath}/tills/reserve`,
      body: { tillNumber },
      signal,
    });
  }

  /** A response that waited while the app was suspended tells a time that can be hours old. */
  private isRecent(sentAt: ClockReading): boolean {
    const { observedMs, unobservedMs } = measureInterval(sentAt, this.replica.readClock());
    return observedMs + Math.abs(unobservedMs) < CLOCK_TOLERANCE_MS / 2;
  }

  private correctClock(serverTime: number): Promise<void> {
    this.client.clockOffset = serverTime - this.replica.device.getTime();
    return this.replica.correctClock(this.client.clockOffset);
  }
}
