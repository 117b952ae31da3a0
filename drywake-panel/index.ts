import './src/withoutEval';
import 'drywake-mobile/global.css';
import 'expo-router/entry';
