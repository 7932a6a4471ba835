import {createSlice} from '@reduxjs/toolkit';

export const discoverSlice = createSlice({
  name: 'discover',
  initialState: {},
  reducers: {},
});
