import { complianceGaps, type Compliance } from '@prumo/core/contracts/inspection/compliance';
import { DAY_MS } from '@prumo/core/time/units';
import manifest from '../../../package.json' with { type: 'json' };
import type { Context } from '../context';
import { activeSigner } from '../../plumbing/signing/active-signer';

const RENEWAL_NOTICE_DAYS = 30;

function certificateOf(context: Context): Compliance['certificate'] {
  if (!context.signer) return null;
  const { certificate } = context.signer;
  const daysLeft = Math.ceil((Date.parse(certificate.expiresAt) - context.clock.now()) / DAY_MS);
  if (!activeSigner(context)) return { ...certificate, daysLeft: 0, status: 'out_of_date' };
  return {
    ...certificate,
    daysLeft,
    status: daysLeft > RENEWAL_NOTICE_DAYS ? 'valid' : 'expiring',
  };
}

export function describeCompliance(context: Context): Compliance {
  const {
    DEVELOPER_NAME: name,
    DEVELOPER_TAX_ID: taxId,
    DEVELOPER_EMAIL: email,
  } = context.settings;
  const developer = name && taxId && email ? { name, taxId, email } : null;
  const inpiNumber = context.settings.INPI_NUMBER ?? null;
  const signer = activeSigner(context);
  const isGap = {
    unsigned: !signer,
    untrusted_certificate: signer?.certificate.icpBrasil === false,
    unregistered: !inpiNumber,
    no_developer: !developer,
  };
  return {
    gaps: complianceGaps.filter((gap) => isGap[gap]),
    programVersion: manifest.version,
    inpiNumber,
    developer,
    certificate: certificateOf(context),
  };
}
