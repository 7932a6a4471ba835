import {createSlice} from '@reduxjs/toolkit';

export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: {},
  reducers: {},
});
