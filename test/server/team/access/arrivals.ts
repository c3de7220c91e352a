import { SECRET } from '../../../support/access';

export const cases = {
  'GET /ports/:locode/reach': {
    member: 'allowed',
    async prepare({ admin }) {
      const newField = { subjectType: 'vessel', name: `${SECRET} charterer`, type: 'text' };
      const field = await admin.post('/fields', newField);
      return { path: `/ports/NLRTM/reach?by=2999-01-01&field.${field.id}=con` };
    },
  },
};
