import { execFileSync } from 'node:child_process';
import { X509Certificate, generateKeyPairSync, sign } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Apple's library requires these two extensions on the intermediate and the leaf certificate.
const OPENSSL_CONFIGURATION = `
[req]
distinguished_name = subject
[subject]
[root]
basicConstraints = CA:TRUE
[intermediate]
basicConstraints = CA:TRUE
1.2.840.113635.100.6.2.1 = DER:0500
[leaf]
1.2.840.113635.100.6.11.1 = DER:0500
`;

function createCertificate(directory, name, issuerName) {
  const runOpenssl = (command) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(
    path.join(directory, `${name}.key`),
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );

  const signerOptions = issuerName
    ? `-CA ${issuerName}.pem -CAkey ${issuerName}.key`
    : `-signkey ${name}.key`;
  runOpenssl(`req -new -config openssl.cnf -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
  runOpenssl(
    `x509 -req -sha256 -in ${name}.csr ${signerOptions} -set_serial 1 -extfile openssl.cnf -extensions ${name} -out ${name}.pem`,
  );
  const { raw } = new X509Certificate(readFileSync(path.join(directory, `${name}.pem`)));
  return { privateKey, certificate: raw.toString('base64') };
}

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Creates a certificate chain, and returns its root in base64 and a function that signs a JWS. */
export function createSigningAuthority() {
  const directory = mkdtempSync(path.join(tmpdir(), 'stillpaw-certificates-'));
  writeFileSync(path.join(directory, 'openssl.cnf'), OPENSSL_CONFIGURATION);
  const root = createCertificate(directory, 'root');
  const intermediate = createCertificate(directory, 'intermediate', 'root');
  const leaf = createCertificate(directory, 'leaf', 'intermediate');
  rmSync(directory, { recursive: true });

  function signPayload(payload) {
    const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate);
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.certificate, signPayload };
}
