import { APIError } from '@apple/app-store-server-library';
import { APP_ID } from '@pado/core/model/subscription';
import express, { Router } from 'express';
import type { Purchase } from '../../../frontend/src/device/Billing';
import type { StoreEvent } from '../billing';
import { appleStatuses, appleTransaction, SELLING_IN } from './appleShapes';
import type { Ledger, Order, Sale } from './ledger';
import { playPurchase } from './playShapes';
import type { SigningChain } from './signingChain';

const PLAY_TOKENS = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens`;

export function receiptOf(sale: Sale, chain: SigningChain): string {
  return sale.platform === 'ios' ? chain.sign(appleTransaction(sale)) : sale.id;
}

/** What Pado's server asks: the App Store Server API and the Play Developer API. */
export function serverRoutes(ledger: Ledger, chain: SigningChain): Router {
  return Router()
    .use((request, response, next) =>
      request.get('authorization')?.startsWith('Bearer ') ? next() : response.sendStatus(401),
    )
    .get(`/${SELLING_IN}/inApps/v1/subscriptions/:id`, (request, response) => {
      const sale = ledger.find('ios', request.params.id);
      if (sale && !sale.pending) response.json(appleStatuses(sale, ledger.stateOf(sale), chain));
      else response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    })
    .get(`${PLAY_TOKENS}/:token`, (request, response) => {
      const sale = ledger.find('android', request.params.token);
      if (sale) response.json(playPurchase(sale, ledger.stateOf(sale)));
      else response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    });
}

/** What the fake phone asks, in place of StoreKit and Play Billing. */
export function phoneRoutes(ledger: Ledger, chain: SigningChain): Router {
  function held(sale: Sale | undefined): Purchase[] {
    if (!sale || sale.pending || (sale.finished && !ledger.isRunning(sale))) return [];
    return [{ id: sale.id, receipt: receiptOf(sale, chain), finished: sale.finished }];
  }

  return Router().post('/phone/:action', express.json(), (request, response) => {
    const { action } = request.params;
    const body = request.body as Order & { purchaseId: string; event: StoreEvent };
    const sale = action === 'buy' ? ledger.sell(body) : ledger.latestOf(body);
    if (action === 'finish' && sale?.id === body.purchaseId) sale.finished = true;
    if (action === 'happen' && sale) ledger.happen(sale, body.event);
    response.json(held(sale));
  });
}
