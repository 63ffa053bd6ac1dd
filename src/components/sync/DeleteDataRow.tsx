import React from 'react';

const DeleteDataRow: React.FC = () => null;

export default DeleteDataRow;
