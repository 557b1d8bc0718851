import {combineReducers} from 'redux';
import forms from './forms/formReducer';
import importing from './importing/importingReducer';
import library from './library/libraryReducer';
import startup from './startup/startupReducer';

export default combineReducers({forms, importing, library, startup});
