import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';

/** What load balancers and the phones' operating systems ask for, outside the API. */
export function siteRouter({ db, site }: Dependencies): Router {
  return Router()
    .get('/health', (_request, response) => {
      response.json({ success: true, data: { status: 'alive' } });
    })
    .get('/ready', async (_request, response) => {
      await db.execute(sql`select 1`).catch((cause: unknown) => {
        throw new ApiError('unavailable', 'The database cannot be reached.', { cause });
      });
      response.json({ success: true, data: { status: 'ready' } });
    })
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: [`${site.appleTeamId}.${site.iosBundleId}`] } });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: site.androidPackage,
            sha256_cert_fingerprints: site.androidCertificates,
          },
        },
      ]);
    });
}
