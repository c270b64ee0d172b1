import { limits } from '../limits';

/** Letters beyond ASCII are let through, since addresses and domains may have them. */
const LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~\u00c0-\u1fff\u3040-\ud7ff-]+$/;
const DOMAIN_LABEL = /^(?!-)[A-Za-z0-9\u00c0-\u1fff\u3040-\ud7ff-]+$/;

export function isEmailAddress(text: string): boolean {
  if (text.length > limits.emailLength) return false;
  const [local = '', domain = '', ...surplus] = text.split('@');
  const labels = domain.split('.');
  return (
    surplus.length === 0 &&
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label) && !label.endsWith('-')) &&
    local.split('.').every((part) => LOCAL_PART.test(part))
  );
}
