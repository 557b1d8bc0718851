import {defineTable} from './table';

// The schema carries a rename to the forms, and a deletion moves them to General.
export const categoryQueries = connection =>
  defineTable(connection, 'Category', {plain: 'id name', flags: 'builtIn'})
    .rows;
