import { createHash, generateKeyPairSync, sign } from 'node:crypto';

import { computeLinkHash, formatReceiptMessage, ZERO_HASH } from '../../src/evidence';
import type { Schemas } from '../../src/services/api/types';
import { createProblem } from './FakeApiProblem';

export interface StoredLink {
  userId: string;
  chainId: string;
  link: Schemas['Link'];
  receipt: Schemas['Receipt'];
}

export const hashContent = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

function createSigningKey() {
  const { privateKey, publicKey } = generateKeyPairSync('ed25519');
  const rawKey = Buffer.from(publicKey.export({ format: 'jwk' }).x ?? '', 'base64url');
  return { privateKey, keyId: hashContent(rawKey).slice(0, 16), publicKey: rawKey.toString('hex') };
}

/** Append-only chains, with real Ed25519 receipts. */
export class FakeLinks {
  /** A test may truncate or edit a chain, as a restored or diverged server would hold it. */
  readonly chains = new Map<string, StoredLink[]>();
  private signingKey = createSigningKey();
  private readonly keys = [this.signingKey];

  constructor(private readonly getTime: () => string) {}

  rotateKey(): void {
    this.signingKey = createSigningKey();
    this.keys.push(this.signingKey);
  }

  listReceiptKeys(): Schemas['ReceiptKey'][] {
    return this.keys.map(({ keyId, publicKey }) => ({ keyId, publicKey }));
  }

  /** Ordered by chain and sequence. */
  listLinks(userId: string): StoredLink[] {
    return [...this.chains.values()].flat().filter((stored) => stored.userId === userId);
  }

  findLink(userId: string, segmentId: string): StoredLink | undefined {
    return this.listLinks(userId).find(({ link }) => link.id === segmentId);
  }

  async appendLinks(userId: string, chainId: string, links: Schemas['Link'][]) {
    for (const link of links) {
      const linkHash = await computeLinkHash(link, async (text) => hashContent(text));
      if (linkHash !== link.linkHash) throw createProblem(422, 'link_hash_mismatch');
    }
    const chain = [...(this.chains.get(chainId) ?? [])];
    if (chain.some((stored) => stored.userId !== userId)) throw createProblem(404, 'not_found');

    const receipts = links.map((link) => {
      const head = chain.at(-1)?.link;
      if (link.sequence > chain.length) {
        const headFields = head && { sequence: head.sequence, linkHash: head.linkHash };
        throw createProblem(409, 'chain_gap', { head: headFields });
      }
      const stored = chain[link.sequence];
      const isConsistent = stored
        ? stored.link.linkHash === link.linkHash
        : link.prevLinkHash === (head?.linkHash ?? ZERO_HASH);
      if (!isConsistent) throw createProblem(409, 'chain_fork');
      const receipt = stored?.receipt ?? this.signLink(chainId, link);
      if (!stored) chain.push({ userId, chainId, link: { ...link }, receipt });
      return { ...receipt, sequence: link.sequence };
    });
    this.chains.set(chainId, chain);
    return receipts;
  }

  deleteUserData(userId: string): void {
    for (const { chainId } of this.listLinks(userId)) this.chains.delete(chainId);
  }

  private signLink(chainId: string, link: Schemas['Link']): Schemas['Receipt'] {
    const { keyId, privateKey } = this.signingKey;
    const receivedAt = this.getTime();
    const message = Buffer.from(formatReceiptMessage(chainId, link, receivedAt));
    return { keyId, receivedAt, signature: sign(null, message, privateKey).toString('hex') };
  }
}
