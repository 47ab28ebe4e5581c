import { idSchema } from '@nabura/domain/primitives';
import { buildProjectUrl } from '@nabura/domain/projectLinks';
import { toBuffer as renderQrCode } from 'qrcode';
import sharp from 'sharp';

import type { Dependencies } from '../dependencies';
import type { PublicProject } from '../repositories/projects';
import { assertCanReadProject } from './assertions';
import { findValidInvite } from './invites';

/** Pixels for each module: about 1,000 pixels in all, which prints sharply at 8 cm. */
const QR_CODE_SCALE = 24;

export interface PublicInvite {
  code: string;
  project: PublicProject;
}

/** Returns null when `idText` is malformed or names no published project. */
export async function findPublicProject(
  { repositories }: Dependencies,
  idText: string,
): Promise<PublicProject | null> {
  const projectId = idSchema.safeParse(idText).data;
  return projectId ? repositories.projects.findPublic(projectId) : null;
}

/** Returns null unless the invite can be accepted. */
export async function findPublicInvite(
  dependencies: Dependencies,
  typedCode: string,
): Promise<PublicInvite | null> {
  const invite = await findValidInvite(dependencies, typedCode);
  const project = invite && (await dependencies.repositories.projects.findPublic(invite.projectId));
  return invite && project?.status === 'active' ? { code: invite.code, project } : null;
}

/** Returns the QR code of the project's permanent link as a PNG image. */
export async function renderProjectQrCode(
  { config, repositories }: Dependencies,
  userId: string,
  projectId: string,
): Promise<Buffer> {
  assertCanReadProject(await repositories.projects.findAccess(projectId, userId));

  // Encoding the full size with qrcode would block the event loop, so sharp enlarges it.
  const url = buildProjectUrl(config.publicUrl, projectId);
  const image = sharp(await renderQrCode(url, { scale: 1 }));
  const { width } = await image.metadata();
  return image
    .flatten()
    .greyscale()
    .resize({ width: width * QR_CODE_SCALE, kernel: 'nearest' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
