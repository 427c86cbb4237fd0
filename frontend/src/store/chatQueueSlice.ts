import { createSlice } from '@reduxjs/toolkit';

export const chatQueueSlice = createSlice({
  name: 'chatQueue',
  initialState: {},
  reducers: {},
});
