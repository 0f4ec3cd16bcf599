import './offline';
