import { LIMITS } from '../../../src/domain/limits';
import { Problem } from '../../../src/domain/problems';
import { inTeam } from '../accounts/callers';
import { getRequestLanguage } from '../http/requestLanguage';
import { emptyAnswerSchema, idParamsSchema } from '../http/validation';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { getTranslator } from '../wording';
import { photoPath, readPhotoFile, writePhotoFile } from './files';
import { convertToJpeg } from './pictures';

export const photoRoutes: SubjectRoutes = async (app, { db, photoDir }) => {
  // The bytes say what they are, whatever the sender calls them.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    '/photos/:id',
    {
      bodyLimit: LIMITS.photoBytes,
      schema: {
        summary: 'Upload a photo that one of your records names',
        description: 'The body is the JPEG, PNG or WebP file itself.',
        params: idParamsSchema,
        response: { 200: emptyAnswerSchema },
      },
    },
    async ({ caller, params: { id }, body, log, raw }) => {
      const { teamId, userId } = inTeam(caller);
      if (!(await openTeamTables(db, teamId).photos.one({ id, userId })))
        throw new Problem('not_found', { field: 'id' });
      if (!Buffer.isBuffer(body)) throw new Problem('not_an_image');

      const jpeg = await convertToJpeg(body, getTranslator(getRequestLanguage({ raw })));
      const path = photoPath(photoDir, teamId, id);
      // A photo is evidence, so the first one stays.
      if (!(await readPhotoFile(path))) await writePhotoFile(path, jpeg, log);
      await db
        .updateTable('photos')
        .set({ isUploaded: true })
        .where((where) => where.and({ teamId, id }))
        .execute();
      return {};
    },
  );

  app.get(
    '/photos/:id',
    { schema: { summary: 'Download a photo as a JPEG', params: idParamsSchema } },
    async ({ caller, params: { id }, log }, reply) => {
      const viewer = inTeam(caller);
      const photo = await openTeamTables(db, viewer.teamId).photos.one({ id });
      await new AccessScope(db, viewer).require(photo, 'id');
      const path = photoPath(photoDir, viewer.teamId, id);
      const jpeg = await readPhotoFile(path);
      if (jpeg) return reply.type('image/jpeg').send(jpeg);
      if (!photo?.isUploaded) throw new Problem('not_found', { field: 'id' });
      log.error(`The file of an uploaded photo is missing: ${path}`);
      throw new Problem('photo_file_missing');
    },
  );
};
