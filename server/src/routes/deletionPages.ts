import { codeRequestSchema, codeVerificationSchema } from '@nabura/domain/auth';
import { ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';
import type { ErrorCode } from '@nabura/domain/errors';
import { deletionFormSchema } from '@nabura/domain/personalData';
import express from 'express';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { reportError } from '../middleware/errorHandler';
import { renderCodePage, renderConfirmationPage, renderEmailPage } from '../pages/deletionPages';
import type { DeletionError } from '../pages/deletionPages';
import { requestDeletionWithCode } from '../services/accountDeletion';
import { sendCode } from '../services/oneTimeCodes';
import { getReaderLanguage, sendPage } from './sendPage';

function selectFormError(errorCode: ErrorCode, hasCode: boolean): DeletionError {
  if (errorCode === 'invalid_input' || errorCode === 'sign_in_code_invalid') {
    return hasCode ? 'codeInvalid' : 'emailInvalid';
  }
  return errorCode === 'rate_limited' ? 'rateLimited' : 'failed';
}

export function registerDeletionPageRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/delete-account', (request, response) => {
    sendPage(response, renderEmailPage(getReaderLanguage(request), { email: '' }));
  });

  router.post('/delete-account', express.urlencoded(), async (request, response) => {
    const language = getReaderLanguage(request);
    const form = parseInput(deletionFormSchema, request.body);
    const hasCode = form.code !== undefined;

    try {
      if (hasCode) {
        await requestDeletionWithCode(dependencies, parseInput(codeVerificationSchema, form), form);
        sendPage(response, renderConfirmationPage(language));
      } else {
        const codeRequest = parseInput(codeRequestSchema, { email: form.email, language });
        await sendCode(dependencies, 'deletion', codeRequest, request.ip ?? '');
        sendPage(response, renderCodePage(language, form));
      }
    } catch (error) {
      const { code } = reportError(dependencies.logger, request, error as Error);
      const renderForm = hasCode ? renderCodePage : renderEmailPage;
      const page = renderForm(language, { ...form, error: selectFormError(code, hasCode) });
      sendPage(response.status(ERROR_STATUS_BY_CODE[code]), page);
    }
  });
}
