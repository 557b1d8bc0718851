export const searchForms = ({search}, question) => search.find(question);

export const loadIssuers = ({search}) => search.issuers();
